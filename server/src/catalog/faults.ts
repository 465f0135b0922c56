import type { Fault } from './types';

/** Records a fault in one file. */
export type Report = (line: number, reason: string) => void;

export const reporter =
  (faults: Fault[], file: string): Report =>
  (line, reason) => {
    faults.push({ file, line, reason });
  };

export const formatFault = ({ file, line, reason }: Fault): string => `${file}:${line}: ${reason}`;
