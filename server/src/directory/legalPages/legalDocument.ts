interface LegalSection {
  heading: string;
  items: string[];
  /** The items are steps, and are numbered. */
  isOrdered?: boolean;
}

export interface LegalDocument {
  title: string;
  introduction: string;
  sections: LegalSection[];
}
