import { hasRawHands } from '@meal-prep/core/cooking/advice';
import { canFinish, dishesToStore, finishSession } from '@meal-prep/core/cooking/finish';
import { forecast } from '@meal-prep/core/cooking/forecast';
import { equipmentFor, minutesWithWashing, shortageNote } from '@meal-prep/core/cooking/preview';
import { updateDish } from '@meal-prep/core/cooking/steps';
import { ringingText, timerNotices, timersShowing } from '@meal-prep/core/cooking/timers';
import { pauseText } from '@meal-prep/core/cooking/waiting';
import { planAlone } from '@meal-prep/core/planner/plan';
import { profileDefaults } from '@meal-prep/core/records/profile';
import { at, begin, chain, notesAt, pressAt, salad, stew } from './support';

const { kitchen } = profileDefaults;
const chicken = chain('Chicken', [
  ['prep', 2, 'board', 'plain'],
  ['prep', 3, 'board', 'poultry'],
  ['stove', 8, 'pan'],
  ['assemble', 2, 'board'],
]);
const marinated = (minutes) =>
  chain('Pork', [
    ['prep', 3, 'bowl', 'meat'],
    ['wait', minutes, 'bowl', 'meat'],
    ['stove', 5, 'pan'],
    ['assemble', 1],
  ]);
const rice = chain(
  'Rice',
  [
    ['stove', 10, 'pot'],
    ['assemble', 2, 'pot'],
  ],
  { traits: ['rice'], chillWithinMin: 60 }
);

describe('washing', () => {
  test('says when the board needs no wash, and when the hands and the board do', () => {
    const session = begin([chicken]);
    expect(notesAt(pressAt(session, 2), 2)).toBe('No wash needed: just clear the board.');
    expect(hasRawHands(pressAt(session, 2))).toBe(true);
    expect(notesAt(pressAt(session, 2, 5), 5)).toBe('First wash your hands with soap.');
    expect(notesAt(pressAt(session, 2, 5, 13), 13)).toContain(
      'First wash the board and knife in hot, soapy water, then your hands.'
    );
  });

  test('To Cook and Cook Mode both allow two minutes for a wash on the way', () => {
    const menu = {
      portions: [{ recipe: chicken, servings: 2 }],
      kitchen,
      plan: planAlone(chicken),
    };
    expect(minutesWithWashing(menu)).toBe(17);
    expect(forecast(begin([chicken]), at(0)).finishAt).toBe(at(17));
    expect(equipmentFor(menu)).toEqual({
      tools: ['Board and knife', '1 pan'],
      containers: ['1 shallow container with a lid'],
    });
  });

  test('a recipe says what the kitchen lacks', () => {
    expect(shortageNote(chicken, kitchen)).toBeNull();
    expect(shortageNote(chicken, { ...kitchen, pan: 0 })).toBe('Needs 1 pan (you have none).');
  });
});

describe('raw food', () => {
  test('goes to the fridge if it will stand for over 30 minutes, and is called back', () => {
    expect(notesAt(pressAt(begin([marinated(30)]), 3), 3)).not.toContain('fridge');
    const session = pressAt(begin([marinated(31)]), 3);
    expect(notesAt(session, 3)).toContain('keep it on the fridge’s bottom shelf');
    expect(notesAt(pressAt(session, 3), 34)).toContain('out of the fridge');
  });

  test('is put away for a pause, and not cooked after two hours out', () => {
    const session = pressAt(begin([chicken]), 2, 5);
    expect(pauseText(session, forecast(session, at(6)))).toContain(
      'raw food for Chicken in the fridge'
    );
    expect(notesAt(session, 124)).not.toContain('throw it away');
    expect(notesAt(session, 126)).toContain('out of the fridge since 14:05, throw it away');
  });

  test('a kit defaults to the freezer and is called for within 30 minutes', () => {
    const kit = chain('Kit', [['assemble', 3, null, 'fish']], { tags: ['freezer-prep'] });
    expect(notesAt(begin([kit]), 0)).toMatch(/still raw.*Then wash your hands/);
    const session = pressAt(begin([kit]), 3);
    expect(timerNotices(session, at(3))[0].at).toBeLessThanOrEqual(at(33));
    expect(dishesToStore(session)).toMatchObject([{ method: 'freezer' }]);
  });
});

describe('chilling', () => {
  test('the last step says how to cool, and starts 60 minutes for rice and otherwise 120', () => {
    const session = pressAt(begin([rice]), 10);
    expect(notesAt(session, 10)).toBe(
      'Rice must cool fast, so spread it thinly, uncovered. A timer gives you 1 h at most to chill it.'
    );
    expect(timersShowing(pressAt(session, 12), at(12))).toMatchObject([
      { ringsAt: at(62), endsAt: at(72) },
    ]);
    expect(timersShowing(pressAt(begin([stew]), 5, 5, 27), at(27))).toMatchObject([
      { endsAt: at(147) },
    ]);
  });

  test('a dish that stood before its last step gets no fresh hour', () => {
    const cooked = pressAt(begin([rice]), 10);
    expect(timersShowing(pressAt(cooked, 55), at(55))).toMatchObject([{ endsAt: at(85) }]);
    expect(notesAt(cooked, 200)).toContain('throw it away');
    expect(canFinish(pressAt(cooked, 200), at(200))).toBe(false);
  });

  test('once the time has passed unconfirmed, Finish needs an answer, and a spoiled dish is not stored', () => {
    const session = pressAt(begin([rice, salad], { merged: false }), 10, 12, 18, 21);
    expect(canFinish(session, at(71))).toBe(true);
    expect(canFinish(session, at(72))).toBe(false);
    expect(ringingText(timersShowing(session, at(72))[0], at(72))).toBe(
      'Was it in the fridge or freezer by 15:12? If not, throw it away.'
    );

    const answered = (status) => updateDish(session, 'Rice', { status });
    expect(canFinish(answered('spoiled'), at(72))).toBe(true);
    expect(dishesToStore(answered('spoiled')).map(({ recipe }) => recipe.id)).toEqual(['Salad']);
    expect(dishesToStore(answered('chilled')).map(({ cookedAt }) => cookedAt)).toEqual([
      at(12),
      at(21),
    ]);
  });

  test('a dish that is still cooling keeps its timer after Finish, which cannot be done twice', () => {
    const finished = finishSession(pressAt(begin([rice]), 10, 12));
    expect(timersShowing(finished, at(20))).toHaveLength(1);
    expect(timersShowing(finished, at(72))).toEqual([]);
    expect(canFinish(finished, at(20))).toBe(false);
  });
});
