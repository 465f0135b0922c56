import path from 'node:path';
import { checkSessions } from '../../../bench/planner/checkSessions';

test('plans keep the rules and meet the targets for optimality', () => {
  const { passed, report } = checkSessions(
    path.join(__dirname, '../../../bench/planner/sessions.json')
  );
  expect(report).toContain('0 of 200 invalid');
  expect({ passed, report }).toMatchObject({ passed: true });
});
