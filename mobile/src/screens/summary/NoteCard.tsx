import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import type { NoteDraft } from './useNoteDraft';

const SAVED_MESSAGE = 'Note saved';
const SAVE_ERROR_MESSAGE = 'Your note could not be saved. Free up some storage and try again.';

interface NoteEditorProps {
  draft: NoteDraft;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
}

export function NoteEditor({ draft, isEditing, onEditingChange }: NoteEditorProps): ReactElement {
  const styles = useStyles();
  const { scheme, colors } = useTheme();

  async function saveNote(): Promise<void> {
    const isSaved = await draft.save();
    AccessibilityInfo.announceForAccessibility(isSaved ? SAVED_MESSAGE : SAVE_ERROR_MESSAGE);
    if (isSaved) {
      Keyboard.dismiss();
    }
  }

  return (
    <Card style={[styles.editor, isEditing && styles.editing]}>
      <TextInput
        aria-label="Note"
        placeholder="Anything worth remembering?"
        placeholderTextColor={colors.textCaption}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        multiline
        value={draft.text}
        onChangeText={draft.setText}
        onFocus={() => onEditingChange(true)}
        onBlur={() => onEditingChange(false)}
        style={styles.input}
      />
      {draft.hasSaveError && (
        <Text role="alert" variant="smallBody" color="error" style={styles.error}>
          {SAVE_ERROR_MESSAGE}
        </Text>
      )}
      {draft.note !== null && !draft.isDirty ? (
        <View style={styles.savedStatus}>
          <Icon name="check" size={18} color="textSecondary" />
          <Text variant="smallLabel" color="textSecondary">
            {SAVED_MESSAGE}
          </Text>
        </View>
      ) : (
        <Button
          label="Save note"
          variant="text"
          isDisabled={!draft.isDirty}
          onPress={saveNote}
          style={styles.saveButton}
        />
      )}
    </Card>
  );
}

export function NoteText({ note }: { note: string }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.readOnly}>
      <Text variant="caption">note</Text>
      <Text selectable>{note}</Text>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  editor: { borderWidth: 1.5, borderColor: colors.surface },
  editing: { borderColor: colors.accent },
  input: {
    ...TYPOGRAPHY.body,
    minHeight: 3 * TYPOGRAPHY.body.lineHeight,
    // Longer notes scroll, which keeps "Save note" above the keyboard.
    maxHeight: 5 * TYPOGRAPHY.body.lineHeight,
    marginTop: SPACING.md,
    paddingTop: 0,
    paddingHorizontal: SPACING.lg,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  error: { paddingHorizontal: SPACING.lg },
  saveButton: { alignSelf: 'flex-end', marginRight: SPACING.xs },
  savedStatus: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACING.xs,
    marginRight: SPACING.lg,
  },
  readOnly: { gap: SPACING.xs, padding: SPACING.lg },
}));
