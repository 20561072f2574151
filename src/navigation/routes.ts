import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { FormFieldMessage } from '../domain/rollCallForm';

export type AuthParamList = {
  CompanyCode: undefined;
  SignIn: undefined;
  SignInCode: undefined;
};

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Requests: undefined;
  Settings: undefined;
};

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `fieldMessages` is set when Send was refused, and holds the server's reasons, if any. */
  RollCallForm: { fieldMessages?: FormFieldMessage[] } | undefined;
  DetectorPhoto: undefined;
  RollCallReview: undefined;
  Call: { rollCallId: string };
  RollCallDetail: { rollCallId: string };
  PhotoViewer: { uri: string };
  ReturnChange: undefined;
  OutOfHoursRequest: undefined;
  DefaultWaypoints: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParamList> =
  StackScreenProps<AuthParamList, Name>;
export type MainScreenProps<Name extends keyof MainParamList> =
  StackScreenProps<MainParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainParamList {}
  }
}
