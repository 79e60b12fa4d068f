import type { PhotoValue } from '../../../components/File/PhotoField';

export interface ProfileFormValues {
  photo: PhotoValue;
  bio: string;
  skills: string[];
  /** Typed but not yet added. Saving the form adds it too. */
  newSkill: string;
  slug: string;
}

/** Ignores blank text and a skill that is already listed. */
export function appendSkill(skills: string[], text: string): string[] {
  const newSkill = text.trim();
  const isListed = skills.some(
    skill => skill.toLowerCase() === newSkill.toLowerCase(),
  );
  return newSkill === '' || isListed ? skills : [...skills, newSkill];
}
