import union from 'lodash/union';
import { useState } from 'react';
import { OptionSheet } from '../common/OptionSheet';
import { PickerField } from './PickerField';

const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  ARS: 'Argentine peso',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  CAD: 'Canadian dollar',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  INR: 'Indian rupee',
  JPY: 'Japanese yen',
  MXN: 'Mexican peso',
  NZD: 'New Zealand dollar',
  NOK: 'Norwegian krone',
  PLN: 'Polish złoty',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  KRW: 'South Korean won',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
};

const getCurrencyName = (code: string) => CURRENCY_NAMES[code] ?? code;

interface CurrencyFieldProps {
  value: string | null;
  onChange(currency: string | null): void;
}

export function CurrencyField({ value, onChange }: CurrencyFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  // An imported bottle can have any currency.
  const [codes] = useState(() => union(value ? [value] : [], Object.keys(CURRENCY_NAMES)));
  return (
    <>
      <PickerField
        label="Currency"
        icon="cash-outline"
        text={value && getCurrencyName(value)}
        placeholder="Choose a currency"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Currency"
          options={codes.map(code => ({ value: code, label: getCurrencyName(code) }))}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
