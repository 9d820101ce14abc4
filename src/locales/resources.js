import english from './en/translation';
import korean from './ko/translation';

export const resources = { en: { translation: english }, ko: { translation: korean } };
