import { useState } from 'react';

interface NumericTextOptions {
  value: number | null;
  onChange: (value: number | null) => void;
  parseText: (text: string) => number | null;
  formatValue: (value: number) => string;
}

interface NumericText {
  text: string;
  changeText: (text: string) => void;
  /** Replaces valid typed text with its canonical form. Invalid text stays, to be corrected. */
  normalizeText: () => void;
}

/** Keeps the text as typed for as long as it parses to `value`, so an outside change replaces it. */
export function useNumericText({
  value,
  onChange,
  parseText,
  formatValue,
}: NumericTextOptions): NumericText {
  const [typedText, setTypedText] = useState<string | null>(null);
  const canonicalText = value === null || Number.isNaN(value) ? '' : formatValue(value);
  const isTypedTextCurrent = typedText !== null && Object.is(parseText(typedText), value);

  return {
    text: isTypedTextCurrent ? typedText : canonicalText,
    changeText: (text) => {
      setTypedText(text);
      onChange(parseText(text));
    },
    normalizeText: () => {
      if (!Number.isNaN(value)) setTypedText(null);
    },
  };
}
