import type { Cut, Shape } from '../vocabulary';
import * as cuts from './cuts';
import * as discs from './discs';
import * as fish from './fish';
import * as greens from './greens';
import * as herbs from './herbs';
import { resized, type Food, type Piece } from './piece';
import * as proteins from './proteins';
import * as staples from './staples';
import * as wholes from './wholes';

type ByCut = Partial<Record<Cut, Piece>>;

const ANY_FOOD: Record<Exclude<Cut, 'whole' | 'hidden'>, Piece> = {
  halves: discs.disc,
  wedges: cuts.wedge,
  chunks: cuts.chunk,
  dice: cuts.dice,
  minced: cuts.bits,
  slices: discs.halfMoon,
  rounds: discs.disc,
  'half-moons': discs.halfMoon,
  rings: discs.hoop,
  strips: cuts.strip,
  sticks: cuts.stick,
  lengths: cuts.stick,
  shreds: cuts.shreds,
  grated: cuts.gratings,
  florets: greens.floret,
  torn: greens.ruffle,
  flakes: fish.flake,
  crumbled: cuts.crumble,
  mashed: cuts.dollop,
  garnish: cuts.bits,
};

/** How a shape is drawn. */
interface Cuts extends ByCut {
  /** When the recipe names no cut. */
  usual: Piece;
  /** For every cut not listed. Without it they look as they do on any food. */
  otherwise?: Piece;
  /** Before it is cut, where that differs from `whole`. */
  uncut?: Piece;
}

const always = (usual: Piece, exceptions: Partial<Cuts> = {}): Cuts => ({
  usual,
  otherwise: usual,
  mashed: cuts.dollop,
  ...exceptions,
});

const smallDisc = resized(discs.disc, 0.7);

const MEAT: Cuts = {
  usual: proteins.meatChunk,
  otherwise: proteins.meatChunk,
  whole: proteins.cutlet,
  halves: proteins.cutlet,
  dice: resized(proteins.meatChunk, 0.55),
  slices: proteins.meatSlice,
  strips: resized(proteins.meatSlice, 0.85),
  sticks: resized(proteins.meatSlice, 0.85),
  shreds: proteins.pulled,
  torn: proteins.pulled,
  flakes: proteins.pulled,
  minced: cuts.crumble,
  crumbled: cuts.crumble,
};

const STEMS: ByCut = { lengths: greens.stem, chunks: greens.stem, sticks: greens.stem };
const FINE_LEAF: ByCut = {
  minced: herbs.chopped,
  dice: herbs.chopped,
  shreds: cuts.shreds,
  strips: cuts.shreds,
  garnish: herbs.sprig,
};
const CHOPPED: ByCut = { minced: cuts.bits, dice: cuts.bits, crumbled: cuts.bits };

const SHAPE_CUTS: Record<Shape, Cuts> = {
  root: {
    usual: cuts.chunk,
    whole: wholes.root,
    halves: wholes.root,
    rounds: resized(discs.disc, 0.82),
    slices: resized(discs.disc, 0.82),
    strips: cuts.shreds,
  },
  bulb: {
    usual: discs.sliver,
    whole: resized(wholes.bulb, 0.6),
    uncut: wholes.bulb,
    slices: discs.sliver,
    strips: discs.sliver,
    'half-moons': discs.sliver,
    chunks: cuts.tile,
    dice: resized(cuts.dice, 0.75),
    halves: smallDisc,
  },
  clove: {
    usual: wholes.clove,
    otherwise: resized(cuts.bits, 0.7),
    whole: wholes.clove,
    slices: staples.slivers,
    uncut: resized(wholes.bulb, 0.7),
  },
  knob: always(resized(cuts.bits, 0.7), {
    slices: resized(cuts.tile, 0.6),
    rounds: resized(cuts.tile, 0.6),
    shreds: cuts.gratings,
    strips: cuts.gratings,
    sticks: cuts.gratings,
    garnish: cuts.gratings,
    uncut: wholes.knob,
  }),
  tuber: { usual: cuts.chunk, whole: wholes.tuber, slices: discs.disc, halves: cuts.halved },
  squash: { usual: cuts.chunk, uncut: wholes.squash, slices: cuts.wedge },
  long: { usual: discs.disc, whole: wholes.marrow, halves: wholes.marrow, slices: discs.disc },
  aubergine: {
    usual: cuts.chunk,
    whole: wholes.aubergine,
    halves: resized(cuts.wedge, 1.5),
    slices: resized(discs.disc, 1.2),
    rounds: resized(discs.disc, 1.2),
    strips: cuts.wedge,
  },
  lotus: always(discs.disc, { 'half-moons': discs.halfMoon }),
  pepper: {
    usual: cuts.strip,
    whole: wholes.pepper,
    halves: wholes.pepper,
    slices: cuts.strip,
    sticks: cuts.strip,
    chunks: cuts.tile,
    wedges: cuts.tile,
  },
  chilli: {
    usual: herbs.ringlets,
    otherwise: herbs.ringlets,
    whole: wholes.chilli,
    halves: wholes.chilli,
    ...CHOPPED,
  },
  tomato: {
    usual: resized(wholes.tomato, 0.58),
    whole: resized(wholes.tomato, 0.58),
    uncut: wholes.tomato,
    halves: smallDisc,
    slices: discs.disc,
    wedges: discs.halfMoon,
    chunks: resized(discs.halfMoon, 0.85),
  },
  floret: always(greens.floret, {
    minced: cuts.crumble,
    grated: staples.beads,
    dice: resized(greens.floret, 0.6),
  }),
  leaf: always(greens.leaf, { ...FINE_LEAF, shreds: resized(greens.leaf, 0.7) }),
  cabbage: always(greens.ruffle, {
    ...FINE_LEAF,
    slices: cuts.shreds,
    grated: cuts.gratings,
    halves: discs.disc,
    whole: resized(wholes.cabbage, 0.5),
    uncut: wholes.cabbage,
    wedges: resized(discs.halfMoon, 1.6),
  }),
  stalk: {
    usual: greens.stem,
    ...STEMS,
    slices: resized(discs.sliver, 0.65),
    uncut: resized(greens.stem, 1.8),
  },
  spear: always(greens.spear, { lengths: resized(greens.spear, 0.8), dice: cuts.dice }),
  scallion: {
    usual: herbs.ringlets,
    otherwise: herbs.ringlets,
    lengths: resized(greens.stem, 0.8),
    shreds: cuts.gratings,
    whole: wholes.scallion,
  },
  leek: {
    usual: smallDisc,
    otherwise: smallDisc,
    ...STEMS,
    ...FINE_LEAF,
    uncut: resized(wholes.scallion, 1.2),
  },
  pod: always(greens.pod, {
    lengths: resized(greens.pod, 0.8),
    rounds: herbs.ringlets,
    dice: cuts.dice,
  }),
  'flat-pod': always(greens.flatPod),
  sprout: always(greens.sprouts),
  mushroom: always(greens.mushroomSlice, {
    whole: greens.mushroom,
    chunks: greens.mushroom,
    wedges: greens.mushroom,
    dice: cuts.dice,
    minced: cuts.bits,
  }),
  corn: always(staples.kernels, { rounds: discs.disc, lengths: cuts.stick, halves: cuts.stick }),
  pea: always(staples.peas),
  bean: always(staples.beans),
  chickpea: always(staples.chickpeas),
  lentil: always(staples.lentils),
  grain: always(staples.grains),
  bead: always(staples.beads),
  oat: always(staples.oats),
  noodle: always(staples.noodles),
  'thick-noodle': always(staples.noodles),
  pasta: always(staples.penne),
  fusilli: always(staples.fusilli),
  macaroni: always(staples.macaroni),
  gnocchi: always(staples.gnocchi),
  tortellini: always(staples.tortellini),
  meat: MEAT,
  mince: always(cuts.crumble, { mashed: cuts.crumble }),
  rib: always(proteins.rib),
  'small-fish': always(fish.smallFish, { flakes: fish.flake, chunks: fish.fishChunk }),
  drumstick: always(proteins.drumstick, { shreds: proteins.pulled, torn: proteins.pulled }),
  sausage: {
    usual: proteins.sausage,
    whole: proteins.sausage,
    otherwise: smallDisc,
    halves: resized(proteins.sausage, 0.7),
    lengths: resized(proteins.sausage, 0.6),
    chunks: resized(proteins.meatChunk, 0.8),
    dice: cuts.dice,
    crumbled: cuts.crumble,
  },
  rasher: always(proteins.rasher, {
    chunks: proteins.meatChunk,
    strips: resized(proteins.rasher, 0.7),
    slices: proteins.meatSlice,
    ...CHOPPED,
    dice: cuts.dice,
  }),
  fillet: {
    usual: fish.fillet,
    whole: fish.fillet,
    halves: resized(fish.fillet, 0.8),
    otherwise: fish.fishChunk,
    flakes: fish.flake,
    torn: fish.flake,
    minced: cuts.crumble,
    crumbled: cuts.crumble,
  },
  flake: always(fish.flake, { shreds: proteins.pulled, garnish: staples.slivers }),
  prawn: always(fish.prawn, { minced: cuts.crumble, dice: cuts.crumble }),
  ring: always(discs.hoop),
  shell: always(fish.shell),
  egg: always(proteins.curd, {
    whole: wholes.egg,
    halves: discs.halfEgg,
    wedges: discs.halfEgg,
    slices: discs.halfEgg,
    strips: cuts.strip,
    shreds: cuts.shreds,
  }),
  block: {
    usual: cuts.cube,
    chunks: cuts.cube,
    dice: resized(cuts.cube, 0.7),
    slices: cuts.plank,
    wedges: cuts.chunk,
    torn: proteins.meatChunk,
    strips: cuts.stick,
    whole: resized(cuts.plank, 1.4),
  },
  cheese: {
    usual: cuts.gratings,
    chunks: resized(cuts.cube, 0.7),
    slices: cuts.tile,
    torn: proteins.curd,
    garnish: cuts.gratings,
    uncut: resized(cuts.chunk, 1.5),
  },
  citrus: {
    usual: discs.halfMoon,
    otherwise: discs.halfMoon,
    slices: discs.disc,
    rounds: discs.disc,
    halves: discs.disc,
    grated: resized(cuts.gratings, 0.6),
    whole: wholes.citrus,
    ...CHOPPED,
  },
  fruit: {
    usual: cuts.chunk,
    whole: wholes.fruit,
    halves: resized(cuts.halved, 1.3),
    slices: cuts.wedge,
    garnish: cuts.dice,
  },
  raisin: always(staples.raisins),
  berry: always(staples.berry),
  olive: always(staples.olives, {
    slices: herbs.ringlets,
    rings: herbs.ringlets,
    rounds: herbs.ringlets,
    ...CHOPPED,
  }),
  nut: always(staples.nuts, {
    ...CHOPPED,
    slices: staples.slivers,
    flakes: staples.slivers,
    garnish: resized(staples.nuts, 0.75),
  }),
  seed: always(staples.seeds),
  kernel: always(staples.pips),
  'soft-leaf': always(herbs.softLeaf, { minced: herbs.chopped, shreds: herbs.chopped }),
  frond: always(herbs.frond, { minced: herbs.chopped }),
  banana: always(smallDisc, { uncut: wholes.banana }),
  strawberry: always(wholes.strawberry, { dice: cuts.dice }),
  ball: always(resized(wholes.cabbage, 0.5), {
    halves: resized(discs.disc, 0.85),
    shreds: cuts.shreds,
    slices: cuts.shreds,
  }),
  herb: always(herbs.sprig, { minced: herbs.chopped }),
  sheet: always(staples.wrapper, {
    strips: staples.slivers,
    shreds: staples.slivers,
    garnish: staples.slivers,
    torn: cuts.tile,
    crumbled: cuts.bits,
  }),
  pastry: always(staples.wrapper),
  bread: {
    usual: staples.breadSlice,
    whole: staples.breadSlice,
    slices: staples.breadSlice,
    otherwise: staples.crouton,
    crumbled: staples.crumbs,
  },
  crumb: always(staples.crumbs),
  powder: always(resized(staples.crumbs, 0.7)),
  paste: always(resized(cuts.dollop, 0.6)),
  liquid: always(resized(cuts.dollop, 0.4)),
  oil: always(resized(cuts.dollop, 0.4)),
};

/** A pinch of anything, such as chilli flakes or a dried herb, is only specks. */
const PINCH_GRAMS = 4;

export function pieceOf({ shape, cut, grams }: Food): Piece {
  if (grams < PINCH_GRAMS && (shape === 'flake' || (shape === 'herb' && cut !== 'garnish')))
    return resized(herbs.chopped, 0.6);
  const known = SHAPE_CUTS[shape];
  if (cut === null || cut === 'hidden') return known.usual;
  return known[cut] ?? known.otherwise ?? (cut === 'whole' ? known.usual : ANY_FOOD[cut]);
}

/** The food before any knife has touched it, where that is worth showing. */
export const uncutPieceOf = ({ shape }: Food): Piece | undefined =>
  SHAPE_CUTS[shape].uncut ?? SHAPE_CUTS[shape].whole;
