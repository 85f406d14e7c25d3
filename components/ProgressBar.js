import Bar from 'react-native-progress/Bar';
import { useTheme } from '../theme/ThemeContext.js';

export function ProgressBar({ label, progress }) {
  const { colors } = useTheme();
  return (
    <Bar
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      progress={progress}
      animated={false}
      width={null}
      color={colors.link}
    />
  );
}
