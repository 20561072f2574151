import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../device/DeviceContext';
import { useAppSelector } from '../store/hooks';
import { FontFamilyContext, selectFontFamily } from './fontFamily';
import { AppearanceContext } from './ThemeContext';

interface Props {
  children: ReactNode;
}

export function ThemeProvider({ children }: Props): ReactElement {
  const { i18n } = useTranslation();
  const device = useDevice();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const fontFamily = selectFontFamily(
    i18n.language,
    device.localization.getPreferredLanguages(),
  );

  useEffect(() => {
    device.appearance.setColorScheme(appearance);
  }, [device, appearance]);

  return (
    <AppearanceContext value={appearance}>
      <FontFamilyContext value={fontFamily}>{children}</FontFamilyContext>
    </AppearanceContext>
  );
}
