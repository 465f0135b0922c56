import { isHandsOn } from '@meal-prep/core/catalog/vocabulary';
import { adviceFor } from '@meal-prep/core/cooking/advice';
import { bindingBlockers, waitOf, type Forecast } from '@meal-prep/core/cooking/forecast';
import { canUndo, undo } from '@meal-prep/core/cooking/moves';
import type { CookSession } from '@meal-prep/core/cooking/session';
import { dishOf } from '@meal-prep/core/cooking/steps';
import { meanwhileText, waitText } from '@meal-prep/core/cooking/waiting';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { startStepTimer } from '@/stores/cooking';
import { changeSession } from '@/stores/session';
import { dishColor } from './dishColor';
import { Notes } from './Notes';
import { StepCard } from './StepCard';
import { WaitCard } from './WaitCard';
import { WashUp } from './WashUp';

export interface SessionProps {
  session: CookSession;
  outlook: Forecast;
}

/** The step on screen with all that goes with it, or after the last step what is left to wait for. */
export function StepPage({ session, outlook }: SessionProps): ReactElement {
  const index = session.currentIndex;
  const reached = index === outlook.nextIndex;
  const wait = reached ? waitOf(session, outlook) : null;
  const { before, after } = adviceFor(session, outlook, index);
  const waitCard = wait && (
    <WaitCard msLeft={wait.until - outlook.now} text={waitText(session, outlook, wait)} />
  );

  const step = outlook.steps[index];
  if (!step)
    return (
      <>
        {waitCard ?? <Text variant="hero">Everything is cooked</Text>}
        <Notes notes={before} />
        <WashUp washing={outlook.washing} />
      </>
    );

  const { timer } = session.plan[index];
  const handsOn = isHandsOn(step.kind);
  const canStartTimer = reached && timer?.dismissed !== false && bindingBlockers(wait).length === 0;
  const following = reached ? outlook.steps[index + 1] : undefined;
  const undoAction = {
    title: handsOn ? 'Not done yet' : 'Not started yet',
    onPress: () => changeSession(undo),
  };
  return (
    <>
      {!reached && (
        <Banner
          icon="check"
          text={`You have ${handsOn ? 'done' : 'started'} this step.`}
          action={canUndo(session) ? undoAction : undefined}
        />
      )}
      {waitCard}
      <Notes notes={before} />
      <StepCard
        dish={dishOf(session, step.recipeId)}
        step={step}
        color={dishColor(session.dishes, step.recipeId)}
        meanwhile={reached && handsOn && !wait ? meanwhileText(session, outlook) : ''}
      />
      <Notes notes={after} />
      {canStartTimer && (
        <Button variant="secondary" icon="clock" title="Start timer" onPress={startStepTimer} />
      )}
      {following && (
        <Text color="muted" numberOfLines={2}>
          {`Up next, ${dishOf(session, following.recipeId).recipe.title}: ${following.text}`}
        </Text>
      )}
    </>
  );
}
