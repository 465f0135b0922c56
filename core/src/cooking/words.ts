import capitalize from 'lodash/capitalize';
import countBy from 'lodash/countBy';
import moment from 'moment';
import type { Step } from '../catalog/schema';
import { BOARD, vesselOf } from '../planner/kitchen';
import type { Tool } from '../planner/washing';
import { hobVesselOf } from './heat';

export const toolName = (tool: Tool): string =>
  tool === BOARD ? 'board and knife' : tool.replace('-', ' ');

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "a, b and c" */
export const listOf = (words: string[]): string =>
  words.length < 2
    ? words.join('')
    : `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}`;

export const timeOfDay = (time: number): string => moment(time).format('HH:mm');

/** "45 min", "1 h 5 min" */
export function lengthOf(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`]
    .filter(Boolean)
    .join(' ');
}

/** "6:00", "1:20:05". It reads 0:00 only once the time is up. */
export function countdown(msLeft: number): string {
  const seconds = Math.max(0, Math.ceil(msLeft / 1000));
  const pad = (value: number): string => String(value).padStart(2, '0');
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}

/** Where a step's food is while its timer runs. */
export function placeOf(step: Step): string {
  if (step.kind === 'microwave' || step.kind === 'oven') return capitalize(step.kind);
  return capitalize(hobVesselOf(step) ?? (step.kind === 'wait' ? 'resting' : 'timer'));
}

/** The appliance and tools of a step, as the cook would name them. */
export function toolsOf(step: Step): string[] {
  const tools = step.toolIds.map((id) => {
    const name = toolName(vesselOf(id) ?? BOARD);
    return capitalize(id.includes('#') ? `${name} ${id.split('#')[1]}` : name);
  });
  if (step.kind === 'oven')
    return [step.ovenC === undefined ? 'Oven' : `Oven ${step.ovenC} °C`, ...tools];
  return step.kind === 'microwave' ? ['Microwave', ...tools] : tools;
}

/** ["Board and knife", "2 pans"] */
export const tallyTools = (tools: Tool[]): string[] =>
  Object.entries(countBy(tools)).map(([tool, count]) =>
    tool === BOARD ? capitalize(toolName(BOARD)) : countOf(count, toolName(tool as Tool))
  );
