import { LANGUAGES, type Language } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { DividedList } from '@/components/DividedList';
import { SectionHeader } from '@/components/SectionHeader';
import { setLanguageChoice, useLanguageChoice } from '@/core/models/Language/Language';

/** Each language in its own name, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { de: 'Deutsch', fr: 'Français', it: 'Italiano', en: 'English' };

export function LanguageCard() {
  const { t } = useTranslation('preferences');
  const choice = useLanguageChoice();
  return (
    <Card role="radiogroup">
      <SectionHeader icon="globe" title={t('language.title')} />
      <DividedList>
        {[null, ...LANGUAGES].map((language) => (
          <ChoiceRow
            key={language}
            role="radio"
            title={language === null ? t('language.followPhone') : LANGUAGE_NAMES[language]}
            isChecked={choice === language}
            onPress={() => setLanguageChoice(language)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
