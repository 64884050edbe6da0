import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from './theming';

export default function Icon({ name, size = 22, tone = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
