import { SvgXml } from 'react-native-svg';
import { createLogoSvg } from '../theme/logo.js';
import { useTheme } from '../theme/ThemeContext.js';

export function Logo({ size }) {
  const { colors } = useTheme();
  const xml = createLogoSvg({ foreground: colors.onPrimary, background: colors.primary, cornerRadius: 22 });
  return <SvgXml xml={xml} width={size} height={size} aria-hidden />;
}
