// Run in a process of its own for each time zone, since Jest cannot change its zone.
import { cookedDishFields, moveDish } from '@meal-prep/core/storage/dishes';
import { freshnessOf } from '@meal-prep/core/storage/expiry';
import { wantedReminders } from '@meal-prep/core/storage/reminders';
import moment from 'moment';

const at = (time) => moment(`2027-${time}`).valueOf();
const local = (time) => moment(time).format('MM-DD HH:mm');
const recipe = {
  id: 'r',
  title: 'Stew',
  reheat: '',
  traits: [],
  tags: [],
  fridgeDays: 3,
  freezerDays: 30,
};
const cook = (time, method = 'fridge', more = {}) => ({
  ...cookedDishFields({ recipe: { ...recipe, ...more }, servings: 2, method, cookedAt: at(time) }),
  id: 'd',
  state: 'stored',
});
function moved(dish, ...times) {
  for (const time of times) {
    const move = moveDish(dish, at(time));
    if (typeof move === 'string') return move;
    dish = { ...dish, ...move };
  }
  return local(dish.expiresAt);
}

const dish = cook('01-10 20:00');
const frozen = cook('01-10 12:00', 'freezer');
const beforeClocksChange = cook('03-12 23:30');
console.log(
  JSON.stringify({
    fridge: moved(dish),
    acrossClockChange: moved(beforeClocksChange),
    reminders: wantedReminders([beforeClocksChange], 9, at('03-12 23:30')).map((one) =>
      local(one.at)
    ),
    laterReminders: wantedReminders([dish], 9, at('01-12 10:00')).map((one) => local(one.at)),
    frozenNextDay: moved(dish, '01-11 09:00'),
    frozenTooLate: moved(dish, '01-15 09:00'),
    thawed: moved(frozen, '01-24 18:00'),
    thawedLate: moved(frozen, '02-08 18:00'),
    frozenAgain: moved(frozen, '01-24 18:00', '01-25 18:00'),
    thawedAgain: moved(frozen, '01-24 18:00', '01-25 18:00', '01-27 18:00'),
    unfreezable: moved(cook('01-10 20:00', 'freezer', { freezerDays: null }), '01-11 09:00'),
    states: ['01-11 23:59', '01-12 00:00', '01-13 23:59:59', '01-14 00:00'].map((time) =>
      freshnessOf(dish, at(time))
    ),
  })
);
