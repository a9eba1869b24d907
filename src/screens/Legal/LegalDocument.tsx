import type { ReactElement } from 'react';
import {
  HeroCard,
  Screen,
  ScreenHeader,
  Text,
  TitledCard,
  type IconComponent,
} from '../../components/ui';

export interface LegalSection {
  icon: IconComponent;
  title: string;
  paragraphs: string[];
}

interface Props {
  title: string;
  summary: string;
  sections: LegalSection[];
}

export function LegalDocument({
  title,
  summary,
  sections,
}: Props): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <HeroCard>
        <Text role="heading" variant="heading" color="onHero">
          In short
        </Text>
        <Text color="onHeroSecondary">{summary}</Text>
      </HeroCard>
      {sections.map(section => (
        <TitledCard
          key={section.title}
          icon={section.icon}
          title={section.title}
        >
          {section.paragraphs.map(paragraph => (
            <Text key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </Text>
          ))}
        </TitledCard>
      ))}
    </Screen>
  );
}
