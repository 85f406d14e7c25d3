import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../theme/ThemeContext.js';

export function Icon({ name, color = 'text', size = 22 }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
