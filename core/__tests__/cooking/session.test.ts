import { forecast, waitOf } from '@meal-prep/core/cooking/forecast';
import {
  addMinute,
  back,
  canUndo,
  dropDish,
  next,
  pause,
  resume,
  startTimer,
  undo,
} from '@meal-prep/core/cooking/moves';
import { needsReplanning, replanInSlices } from '@meal-prep/core/cooking/replan';
import { sessionSchema } from '@meal-prep/core/cooking/session';
import {
  isAlarm,
  ringingText,
  ringsBetween,
  timerNotices,
  timersShowing,
} from '@meal-prep/core/cooking/timers';
import { meanwhileText, waitText } from '@meal-prep/core/cooking/waiting';
import { countdown } from '@meal-prep/core/cooking/words';
import { finish } from '@meal-prep/core/planner/slices';
import { profileDefaults } from '@meal-prep/core/records/profile';
import { at, begin, chain, greens, onScreen, pressAt, salad, stew } from './support';

const readings = (session, minute) =>
  timersShowing(session, at(minute)).map(
    ({ title, endsAt }) => `${title} ${countdown(endsAt - at(minute))}`
  );

function waitAt(session, minute) {
  const outlook = forecast(session, at(minute));
  const wait = waitOf(session, outlook);
  return wait && `${countdown(wait.until - at(minute))} ${waitText(session, outlook, wait)}`;
}

describe('timers', () => {
  test('a hands-off step is timed from when the cook says that it has started', () => {
    const session = begin([greens]);
    expect(readings(session, 3)).toEqual([]);
    expect(readings(pressAt(session, 3), 3)).toEqual(['Greens 10:00']);
    expect(readings(pressAt(startTimer(session, at(3)), 4), 4)).toEqual(['Greens 9:00']);
  });

  test('a timer outlives Back, Next, Pause and a restart, and rings at its end', () => {
    const paused = pause(next(back(pressAt(begin([greens]), 0)), at(1)), at(2));
    const restarted = sessionSchema.parse(JSON.parse(JSON.stringify(paused)));
    expect(readings(restarted, 4)).toEqual(['Greens 6:00']);
    expect(timerNotices(restarted, at(4))).toMatchObject([
      { at: at(10), title: 'Greens', body: expect.stringContaining('out of the microwave') },
    ]);
  });

  test('a dish in the microwave calls again and again, and stays in view until it is dealt with', () => {
    const session = pressAt(begin([greens]), 0);
    const [timer] = timersShowing(session, at(90));
    expect(isAlarm(timer, at(90))).toBe(true);
    expect(ringsBetween(timer, at(9), at(9.9))).toBe(false);
    expect(ringsBetween(timer, at(9.9), at(10))).toBe(true);
    expect(ringsBetween(timer, at(10), at(10.2))).toBe(false);
    expect(ringsBetween(timer, at(10.2), at(10.5))).toBe(true);
    expect(timersShowing(pressAt(session, 90), at(90)).filter(({ step }) => step)).toEqual([]);
  });

  test('a hot oven raises no alarm, and its last dish says to turn it off', () => {
    const bake = chain('Bake', [
      ['oven', 10, null, 'plain', { ovenC: 200 }],
      ['oven', 30, 'tray', 'dish', { ovenC: 200 }],
      ['assemble', 1],
    ]);
    const heating = pressAt(begin([bake]), 0);
    expect(isAlarm(timersShowing(heating, at(10))[0], at(10))).toBe(false);
    expect(timersShowing(pressAt(heating, 10), at(40))).toMatchObject([
      { action: 'Check it and take it out of the oven. Turn the oven off.' },
    ]);
  });

  test('food that has stood as long as it may names its next step', () => {
    const [timer] = timersShowing(pressAt(begin([stew]), 5, 5), at(25));
    expect(ringingText(timer, at(25))).toBe('Check the pot, and turn off the heat if it is on.');
    expect(ringingText(timer, at(30))).toContain('Now: Stew 3.');
  });

  test('a minute added to a timer that has rung counts from now', () => {
    const session = pressAt(begin([greens]), 0);
    expect(readings(addMinute(session, session.plan[0], at(13)), 13)).toEqual(['Greens 1:00']);
  });
});

describe('waiting', () => {
  test('another dish is cooked during a simmer, and then the cook is told what to wait for', () => {
    const session = pressAt(begin([salad, stew]), 5, 5);
    expect(onScreen(session)).toBe('Salad 1');
    expect(meanwhileText(session, forecast(session, at(5)))).toBe('Meanwhile: Stew');
    expect(waitAt(pressAt(session, 11, 14), 14)).toBe('11:00 Waiting for Stew in the pot.');
  });

  test('a second dish waits for the microwave', () => {
    const peas = chain('Peas', [
      ['microwave', 10, 'heatproof-bowl'],
      ['assemble', 2],
    ]);
    expect(waitAt(pressAt(begin([greens, peas]), 0), 1)).toMatch(
      /^9:00 Waiting for the microwave, which has \w+ in it/
    );
  });

  test('a second dish waits for the only pot', () => {
    const dal = chain('Dal', [
      ['stove', 2, 'pot', 'dish', { maxStandMin: 0 }],
      ['wait', 20, 'pot'],
      ['wait', 40, null, 'dish', { dependsOn: [1] }],
    ]);
    const soup = chain('Soup', [['stove', 10, 'pot']]);
    const session = pressAt(
      begin([soup, dal], { kitchen: { ...profileDefaults.kitchen, pot: 1 } }),
      2,
      2,
      2
    );
    expect(waitAt(session, 11)).toBe('11:00 Waiting for the pot, which has Dal in it.');
  });

  test('one after another, no dish is begun before the last is done', () => {
    const session = begin([stew, salad], { merged: false });
    expect(session.plan.map(({ recipeId }) => recipeId)).toEqual([
      'Stew',
      'Stew',
      'Stew',
      'Salad',
      'Salad',
    ]);
    expect(forecast(session, at(0)).finishAt).toBe(at(36));
  });
});

describe('changes of plan', () => {
  test('the finish time follows a late cook, an early one and a pause', () => {
    const session = begin([salad]);
    expect(forecast(session, at(2)).finishAt).toBe(at(9));
    expect(forecast(session, at(10)).finishAt).toBe(at(13));
    expect(forecast(pressAt(session, 2), at(2)).finishAt).toBe(at(5));
    expect(forecast(resume(pause(session, at(2)), at(32)), at(32)).finishAt).toBe(at(39));
  });

  test('a late step stays on screen, and the pot that is ready comes straight after it', () => {
    const late = pressAt(begin([salad, stew]), 5, 5);
    expect(needsReplanning(late, forecast(late, at(8)))).toBe(false);
    expect(needsReplanning(late, forecast(late, at(29)))).toBe(true);
    const replanned = finish(replanInSlices(late, at(29)));
    expect(onScreen(replanned)).toBe('Salad 1');
    expect(onScreen(pressAt(replanned, 29))).toBe('Stew 3');
  });

  test('a mistaken Next can be undone, with the timer that it started', () => {
    const session = begin([greens]);
    expect(undo(back(pressAt(session, 0)))).toEqual(session);
    expect(canUndo(back(back(pressAt(begin([stew]), 5, 5))))).toBe(false);
  });

  test('a dropped dish leaves the plan, but what it has on the heat rings', () => {
    const session = dropDish(pressAt(begin([salad, stew]), 5, 5), 'Stew', at(7));
    expect(onScreen(session)).toBe('Salad 1');
    expect(forecast(session, at(7)).finishAt).toBe(at(14));
    expect(timersShowing(session, at(7))).toMatchObject([
      { title: 'Stew', ringsAt: at(7), action: expect.stringContaining('off the heat') },
    ]);
  });

  test('steps that form a cycle are cooked as written, one dish after another', () => {
    const knot = chain('Knot', [
      ['wait', 5, null, 'dish', { dependsOn: [2] }],
      ['assemble', 1],
    ]);
    const session = begin([knot, salad]);
    expect(session.merged).toBe(false);
    expect(waitAt(pressAt(session, 0), 0)).toBe('5:00 Waiting for Knot to stand.');
  });
});
