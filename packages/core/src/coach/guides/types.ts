interface GuideSection {
  heading: string;
  text: string;
}

export interface Guide {
  title: string;
  summary: string;
  sections: GuideSection[];
}

export type GuideTemplate = (dogName: string) => Guide;
