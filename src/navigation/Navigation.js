import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../components/base/theming';
import { watchNotificationTaps } from '../services/notifications';
import { useT } from '../stores/settings';
import { rememberPosition } from './lastPosition';
import RootStack from './RootStack';

// Screens have no addresses of their own. This only gives the browser's back button a history to walk.
const LINKING =
  Platform.OS === 'web' ? { prefixes: [], getPathFromState: () => '/', getStateFromPath: () => undefined } : undefined;

export default function Navigation({ initialState }) {
  const t = useT();
  const { dark, colors } = useTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, ...colors, card: colors.surface } }),
    [dark, colors],
  );

  useEffect(() => {
    if (!isReady) return undefined;
    return watchNotificationTaps(({ articleIds }) => {
      if (articleIds.length === 1) navigation.navigate('Article', { articleId: articleIds[0] });
      else navigation.navigate('AlertNews', { articleIds });
    });
  }, [isReady, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={LINKING}
      documentTitle={{ formatter: () => t('app.name') }}
      initialState={initialState}
      onStateChange={rememberPosition}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
    </NavigationContainer>
  );
}
