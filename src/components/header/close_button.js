import {useNavigation} from '@react-navigation/native';
import TextButton from './text_button';

export default function CloseButton({label = 'Close', isPrimary}) {
  const navigation = useNavigation();
  return (
    <TextButton
      label={label}
      isPrimary={isPrimary}
      onPress={navigation.goBack}
    />
  );
}
