import IconButton from '../base/icon_button';

export default function BackButton({label = 'Back', onPress}) {
  return (
    <IconButton icon="chevron-left" label={label} size={26} onPress={onPress} />
  );
}
