import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Label from './label';
import {useTheme} from './theme_context';

// Quick work finishes without a flash of the spinner.
const SPINNER_DELAY_MS = 300;

export default function LoadingState({message}) {
  const {colors} = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isVisible && (
        <>
          <ActivityIndicator
            aria-label={message}
            color={colors.accent}
            size="large"
          />
          <Label variant="body" color="secondaryText" style={styles.message}>
            {message}
          </Label>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 32,
  },
  message: {textAlign: 'center'},
});
