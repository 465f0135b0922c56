import type { Pen } from '../canvas/pen';
import type { Dish } from '../food/dish';
import type { Area } from '../scene/area';

export type DrawForm = (pen: Pen, area: Area, dish: Dish) => void;
