import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext.js';
import { SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Stack } from './Stack.js';

export function EmptyState({ icon, title, message, action }) {
  return (
    <Stack style={styles.container}>
      <Icon name={icon} color="mutedText" size={48} />
      <AppText variant="heading" centered>
        {title}
      </AppText>
      <AppText color="mutedText" centered>
        {message}
      </AppText>
      {action && <Button variant="primary" style={styles.action} {...action} />}
    </Stack>
  );
}

export function LoadingState() {
  const { colors } = useTheme();
  return <ActivityIndicator size="large" color={colors.link} aria-label="Loading" style={styles.container} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xxl },
  action: { alignSelf: 'stretch' },
});
