import { Text } from 'react-native';
import { TYPE } from '../../config/theme';
import { themedStyles } from './theming';

/** `type` names an entry of the type scale, and `tone` a colour of the theme. */
export default function AppText({ type = 'body', tone = 'text', strong, style, ...props }) {
  const styles = useStyles();
  return <Text style={[styles[type], styles[tone], strong && styles.strong, style]} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  ...TYPE,
  ...Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
  strong: { fontWeight: '600' },
}));
