import { clearCheckedChanges, restoreChanges } from '@meal-prep/core/shopping/changes';
import { finishChanges } from '@meal-prep/core/shopping/leaveCookList';
import { shopProgress } from '@meal-prep/core/shopping/lines';
import { phoneWith, recipe } from './support';

const [curry, pie, stew] = ['curry', 'pie', 'stew'].map((id) =>
  recipe(id, [['chicken', 300, 'g']])
);
const slaw = recipe('slaw', [['carrot', 2, 'pc']]);
const BOUGHT = '[x] chicken 300 g';
const SHORT = '[x] chicken 600 g 300 g more';
const UNBOUGHT = 'chicken 300 g';

describe('a check', () => {
  test('survives another recipe and a build', () => {
    expect(phoneWith(curry).tap('chicken').add(slaw).build().shown()).toEqual([
      BOUGHT,
      'carrot 2 pc',
    ]);
  });

  test('that is outgrown says how much more, counts as left, and is not cleared', () => {
    const phone = phoneWith(curry).tap('chicken').add(pie).clearChecked();
    expect(phone.shown()).toEqual([SHORT]);
    expect(shopProgress(phone.lines())).toEqual({ bought: 0, total: 1 });
    expect(phone.tap('chicken').shown()).toEqual(['[x] chicken 600 g']);
    expect(phone.tap('chicken').shown()).toEqual(['chicken 600 g']);
  });

  test('remembers its amount while the servings go down and up', () => {
    expect(phoneWith(curry).tap('chicken').add(curry, 1).add(curry, 2).shown()).toEqual([BOUGHT]);
  });

  test('is not outgrown by a change too small to show', () => {
    const half = recipe('half', [['onion', 0.5, 'pc']], 4);
    expect(phoneWith(half).tap('onion').add(half, 5).line('onion').moreQty).toBe(0);
  });

  test('stays while any recipe needs the line, even a later one', () => {
    expect(
      phoneWith(curry).tap('chicken').add(pie).remove(curry).add(stew).remove(pie).shown()
    ).toEqual([BOUGHT]);
  });

  test.each([curry, pie])('is gone when $id is added after its recipe was removed', (next) => {
    expect(phoneWith(curry, slaw).tap('chicken').remove(curry).add(next).shown()).toContain(
      UNBOUGHT
    );
  });

  test('comes back when the removal is undone', () => {
    const phone = phoneWith(curry).tap('chicken').remove(curry);
    expect(
      phone.save([{ collection: 'cook-list', id: 'curry', set: { deleted: false } }]).shown()
    ).toEqual([BOUGHT]);
  });

  test('holds when another phone has added the same recipe at another time', () => {
    const phone = phoneWith(curry).tap('chicken');
    phone.state.cookList = phoneWith(slaw, curry).state.cookList;
    expect(phone.shown()).toContain(BOUGHT);
  });

  test('made while a recipe had not loaded covers only what was shown', () => {
    const phone = phoneWith(curry, pie);
    phone.state.recipes.delete('pie');
    phone.tap('chicken').state.recipes.set('pie', pie);
    expect(phone.shown()).toEqual([SHORT]);
  });
});

describe('a cleared or deleted line', () => {
  test('stays away when a recipe without it is added', () => {
    expect(phoneWith(slaw).tap('carrot').clearChecked().add(curry).shown()).toEqual([UNBOUGHT]);
    expect(phoneWith(slaw).delete('carrot').add(curry).shown()).toEqual([UNBOUGHT]);
  });

  test('returns when more is needed, less what was bought', () => {
    expect(phoneWith(curry).tap('chicken').clearChecked().add(pie).shown()).toEqual([SHORT]);
    expect(phoneWith(curry).delete('chicken').add(pie).shown()).toEqual(['chicken 600 g']);
  });

  test('returns as it was on a build, unlike a manual item', () => {
    const phone = phoneWith(curry, slaw)
      .type('foil')
      .tap('foil')
      .tap('chicken')
      .clearChecked()
      .delete('carrot');
    expect(phone.shown()).toEqual([]);
    expect(phone.build().shown()).toEqual([BOUGHT, 'carrot 2 pc']);
  });

  test('is wanted again when its recipe is added again', () => {
    expect(phoneWith(curry).tap('chicken').clearChecked().remove(curry).add(curry).shown()).toEqual(
      [UNBOUGHT]
    );
  });

  test('is restored by Undo, which keeps a check made since', () => {
    const phone = phoneWith(curry, slaw).type('foil').tap('foil').tap('chicken');
    const deletions = clearCheckedChanges(phone.state, phone.lines());
    const undo = restoreChanges(phone.state, deletions);
    expect(phone.save(deletions).tap('carrot').save(undo).shown()).toEqual([
      '[x] carrot 2 pc',
      BOUGHT,
      '[x] foil',
    ]);
  });
});

describe('Finish', () => {
  test('takes the lines and checks of what was cooked, and leaves manual items', () => {
    const phone = phoneWith(curry).type('foil').tap('chicken').finish(curry);
    expect(phone.shown()).toEqual(['foil']);
    expect(phone.add(curry).shown()).toEqual([UNBOUGHT, 'foil']);
  });

  test('keeps what was bought for the other recipes, and no more', () => {
    const phone = phoneWith(curry, pie).tap('chicken').finish(curry);
    expect(phone.shown()).toEqual([BOUGHT]);
    expect(phone.add(stew).shown()).toEqual([SHORT]);
  });

  test('keeps a cleared line away for the other recipes', () => {
    expect(phoneWith(curry, pie).tap('chicken').clearChecked().finish(curry).shown()).toEqual([]);
  });

  test.each([curry, pie])('unchecks a line that $id used up', (cooked) => {
    expect(phoneWith(curry).tap('chicken').add(pie).finish(cooked).shown()).toEqual([UNBOUGHT]);
  });

  test('takes off what the session used, whatever To Cook says now', () => {
    const phone = phoneWith(curry, pie).tap('chicken');
    phone.save(finishChanges(phone.state, [{ recipe: curry, servings: 3 }]));
    expect(phone.shown()).toEqual(['[x] chicken 300 g 150 g more']);
  });

  test('keeps a check on "to taste"', () => {
    const [a, b] = ['a', 'b'].map((id) => recipe(id, [['salt', null, 'tsp']]));
    expect(phoneWith(a, b).tap('salt').finish(a).shown()).toEqual(['[x] salt']);
  });

  test('keeps the share of a recipe that this phone has not loaded', () => {
    const phone = phoneWith(curry, pie).tap('chicken');
    phone.state.recipes.delete('pie');
    phone.finish(curry).state.recipes.set('pie', pie);
    expect(phone.shown()).toEqual([BOUGHT]);
  });

  test('of a recipe that was not on To Cook changes nothing', () => {
    expect(phoneWith(pie).tap('chicken').finishing(curry)).toEqual([]);
  });

  test.each([0, 1, 2, 3])('can be repeated after %s of its writes', (stored) => {
    const phone = phoneWith(curry, pie, stew).tap('chicken');
    phone.save(phone.finishing(curry, pie).slice(0, stored));
    expect(phone.finish(curry, pie).shown()).toEqual([BOUGHT]);
  });
});
