import {
  buildImportedSessions,
  isRepeatableField,
  parseHistoryCsv,
  toLocalDate,
  type CsvField,
  type HistoryCsvResult,
  type ImportedSessions,
} from '@doorstep/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { useServices } from '../../services/Services';
import { useAccount } from '../useAccount';
import type { SpreadsheetFile } from './useSpreadsheetPicker';

interface DraftInput {
  file: SpreadsheetFile | undefined;
  columnFields: Record<number, CsvField | null>;
  answers: Record<string, string>;
}

/** What the file would add. Nothing in it is stored yet. */
export interface ImportDraft extends HistoryCsvResult, ImportedSessions {
  fileName: string;
}

export interface ImportDraftEditor {
  /** While `isParsing`, this is the draft of the previous input. */
  draft: ImportDraft | undefined;
  isParsing: boolean;
  answers: DraftInput['answers'];
  setFile(file: SpreadsheetFile | undefined): void;
  assignColumn(columnIndex: number, field: CsvField | null): void;
  answerQuestion(questionId: string, value: string): void;
}

const EMPTY_INPUT: DraftInput = {
  file: undefined,
  columnFields: {},
  answers: {},
};

export function useImportDraft(dogId: string): ImportDraftEditor {
  const { clock } = useServices();
  const { store } = useAccount();
  const [input, setInput] = useState(EMPTY_INPUT);
  // Parsing is synchronous. Deferring it commits the busy state first.
  const parsedInput = useDeferredValue(input);

  const draft = useMemo(() => {
    const { file, ...options } = parsedInput;
    if (!file) {
      return undefined;
    }
    const now = clock.getNow();
    const result = parseHistoryCsv(file.text, {
      ...options,
      currentDate: toLocalDate(now),
    });
    const importedSessions = buildImportedSessions({
      dog: { id: dogId },
      rows: result.rows,
      existingSessions: store.sessions.getAllRecords(),
      now,
    });
    return { ...result, ...importedSessions, fileName: file.name };
  }, [clock, dogId, parsedInput, store]);

  function assignColumn(columnIndex: number, field: CsvField | null): void {
    const otherAssignments = Object.entries(input.columnFields).map(
      ([index, otherField]) => [
        index,
        otherField === field && !isRepeatableField(field) ? null : otherField,
      ],
    );
    setInput({
      file: input.file,
      columnFields: {
        ...Object.fromEntries(otherAssignments),
        [columnIndex]: field,
      },
      // Answers are keyed by field, so one would otherwise apply to a column that it was not about.
      answers: {},
    });
  }

  return {
    draft,
    isParsing: input !== parsedInput,
    answers: input.answers,
    setFile: file => setInput({ ...EMPTY_INPUT, file }),
    assignColumn,
    answerQuestion: (questionId, value) =>
      setInput({
        ...input,
        answers: { ...input.answers, [questionId]: value },
      }),
  };
}
