import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../components/base/announcement';
import Button from '../../components/base/button';
import Label from '../../components/base/label';
import Overlay from '../../components/base/overlay';
import {useStore} from '../../components/base/store_context';
import TextField from '../../components/base/text_field';

function PromptScreen({navigation}) {
  const {prompt} = useStore();
  const {
    title,
    message,
    label,
    confirmLabel,
    inputMode = 'text',
  } = prompt.options;
  useAnnouncement(prompt.errorMessage);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => prompt.finishPrompt(false)),
    [navigation, prompt],
  );

  return (
    <Overlay label={title} panelStyle={styles.panel}>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="always">
        <Label role="heading" variant="header">
          {title}
        </Label>
        {message ? (
          <Label variant="excerpt" color="secondaryText">
            {message}
          </Label>
        ) : null}
        <Label
          aria-hidden
          variant="captionTitle"
          color="secondaryText"
          style={styles.fieldLabel}>
          {label}
        </Label>
        <TextField
          label={label}
          placeholder=""
          value={prompt.text}
          onChangeText={prompt.setText}
          onSubmitEditing={() => prompt.submitText()}
          inputMode={inputMode}
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          returnKeyType="done"
          blurOnSubmit={false}
        />
        {prompt.errorMessage !== null && (
          <Label role="alert" variant="excerpt" color="danger">
            {prompt.errorMessage}
          </Label>
        )}
        <View style={styles.buttons}>
          <Button
            label="Cancel"
            variant="secondary"
            onPress={() => navigation.goBack()}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            isBusy={prompt.isSubmitting}
            onPress={() => prompt.submitText()}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {maxWidth: 380},
  content: {gap: 12, padding: 20},
  fieldLabel: {marginBottom: -6},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4},
  button: {flexGrow: 1, flexBasis: 110, minHeight: 46},
});

export default observer(PromptScreen);
