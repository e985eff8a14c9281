import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { InputFrame } from '@/components/InputFrame';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/theme/useTheme';

import { MAX_BODY_LENGTH, useCommentForm } from '../hooks/useCommentForm';
import { GrowingTextInput } from './GrowingTextInput';

const COUNTER_THRESHOLD = 800;

type CommentComposerProps = { projectId: string; onPosted: () => void };

export function CommentComposer({ projectId, onPosted }: CommentComposerProps) {
  const { t } = useTranslation('comments');
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { field, submit, isSubmitting, errorMessage } = useCommentForm(projectId, () => {
    Keyboard.dismiss();
    onPosted();
  });
  const { value: body, onChange } = field;
  const isEmpty = body.trim() === '';
  const isTooLong = body.trim().length > MAX_BODY_LENGTH;

  return (
    <View className="gap-2">
      {errorMessage ? <Notice color="danger" message={errorMessage} /> : null}
      <View className="flex-row items-end gap-2.5">
        <InputFrame isFocused={isFocused} isInvalid={isTooLong} className="flex-1">
          <GrowingTextInput
            aria-label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            value={body}
            // Text typed during the request would be cleared with the posted text.
            readOnly={isSubmitting}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </InputFrame>
        <Touchable
          aria-label={t('composer.submit')}
          aria-busy={isSubmitting}
          disabled={isEmpty || isSubmitting}
          onPress={submit}
          className={clsx(
            'h-[50px] w-[50px] items-center justify-center rounded-full',
            isEmpty ? 'bg-border' : 'bg-accent',
          )}
        >
          {isSubmitting ? (
            <ActivityIndicator aria-hidden color={colors['on-accent']} />
          ) : (
            <Icon name="send" color={isEmpty ? 'muted' : 'on-accent'} />
          )}
        </Touchable>
      </View>
      {body.length >= COUNTER_THRESHOLD && (
        <Text variant="small" color={isTooLong ? 'danger' : 'muted'}>
          {`${body.length}/${MAX_BODY_LENGTH}`}
        </Text>
      )}
    </View>
  );
}
