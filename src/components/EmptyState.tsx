import { ScrollView } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
};

/** Scrolls only when large text or a short screen makes it overflow. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-[400px] grow items-center justify-center gap-2 self-center p-8"
    >
      <Illustration name={illustration} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3 min-w-40" {...action} />}
    </ScrollView>
  );
}
