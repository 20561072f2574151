import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { PhotoViewerScreen } from '../screens/history/PhotoViewerScreen';
import { RollCallDetailScreen } from '../screens/history/RollCallDetailScreen';
import { OutOfHoursRequestScreen } from '../screens/requests/OutOfHoursRequestScreen';
import { ReturnChangeScreen } from '../screens/requests/ReturnChangeScreen';
import { CallScreen } from '../screens/rollCall/call/CallScreen';
import { DetectorPhotoScreen } from '../screens/rollCall/detector/DetectorPhotoScreen';
import { RollCallFormScreen } from '../screens/rollCall/form/RollCallFormScreen';
import { RollCallReviewScreen } from '../screens/rollCall/review/RollCallReviewScreen';
import { DefaultWaypointsScreen } from '../screens/settings/DefaultWaypointsScreen';
import type { MainParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<MainParamList>();

const WITHOUT_SWIPE_BACK = { gestureEnabled: false };

export function MainNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RollCallForm" component={RollCallFormScreen} />
      <Stack.Screen name="DetectorPhoto" component={DetectorPhotoScreen} />
      <Stack.Screen name="RollCallReview" component={RollCallReviewScreen} />
      <Stack.Screen
        name="Call"
        component={CallScreen}
        options={WITHOUT_SWIPE_BACK}
      />
      <Stack.Screen name="RollCallDetail" component={RollCallDetailScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={WITHOUT_SWIPE_BACK}
      />
      <Stack.Screen name="ReturnChange" component={ReturnChangeScreen} />
      <Stack.Screen
        name="OutOfHoursRequest"
        component={OutOfHoursRequestScreen}
      />
      <Stack.Screen
        name="DefaultWaypoints"
        component={DefaultWaypointsScreen}
      />
    </Stack.Navigator>
  );
}
