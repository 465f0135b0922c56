import type { Draft } from './draft';
import type { HoldOutlook, Outlook } from './outlook';
import { MARKS } from './marks';
import type { Problem } from './problem';

const { NEVER, OVEN } = MARKS;

/** One bit for each tool that has none to spare. */
function toolsAllHeld(draft: Draft, { firstVessel }: Problem): number {
  let tools = draft.ovenHolders > 0 ? 1 << OVEN : 0;
  for (let tool = 0; tool < OVEN; tool++) {
    let vessel = firstVessel[tool];
    while (vessel < firstVessel[tool + 1] && draft.freeAt[vessel] === NEVER) vessel++;
    if (vessel === firstVessel[tool + 1] && vessel > firstVessel[tool]) tools |= 1 << tool;
  }
  return tools;
}

function canEnd(draft: Draft, { awaits }: HoldOutlook, allHeld: number): boolean {
  for (let i = 0; i < awaits.length; i++) {
    const { index, tool, ovenSetting } = awaits[i];
    if (!(allHeld & (1 << tool)) || draft.placedOf[index] > 0) continue;
    if (tool !== OVEN || ovenSetting !== draft.ovenSetting) return false;
  }
  return true;
}

/** A vessel comes free when one of its holders can end, and the oven when all of them can. */
function comesFree(draft: Draft, holds: HoldOutlook[], tool: number, allHeld: number): boolean {
  for (let i = 0; i < holds.length; i++) {
    const { index, tasks } = holds[i].hold;
    if (draft.placedOf[index] === 0 || draft.placedOf[index] === tasks.length) continue;
    const ends = canEnd(draft, holds[i], allHeld);
    if (tool === OVEN ? !ends : ends) return ends;
  }
  return tool === OVEN;
}

/** Whether recipes hold tools that none can give up until another does. */
export function isDeadlocked(draft: Draft, problem: Problem, outlook: Outlook): boolean {
  let allHeld = toolsAllHeld(draft, problem);
  for (let before = 0; allHeld !== 0 && allHeld !== before;) {
    before = allHeld;
    for (let tool = 0; tool <= OVEN; tool++)
      if (allHeld & (1 << tool) && comesFree(draft, outlook.holds[tool], tool, allHeld))
        allHeld &= ~(1 << tool);
  }
  return allHeld !== 0;
}
