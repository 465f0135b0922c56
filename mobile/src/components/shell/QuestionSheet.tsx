import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useQuestion } from '@/stores/confirm';

export function QuestionSheet(): ReactElement | null {
  const { question, answer } = useQuestion();
  if (!question || !answer) return null;
  return (
    <Sheet title={question.title} onClose={() => answer(false)}>
      <Text>{question.detail}</Text>
      <Button
        title={question.confirmTitle}
        variant={question.danger ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button
        title={question.cancelTitle ?? 'Cancel'}
        variant="secondary"
        onPress={() => answer(false)}
      />
    </Sheet>
  );
}
