import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';
import nb from './locales/nb.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';
import sv from './locales/sv.json';
import zh from './locales/zh.json';

/** Every language but English is machine-translated. */
export const RESOURCES = { en, de, es, fr, it, ja, ko, nb, nl, pl, pt, sv, zh };
