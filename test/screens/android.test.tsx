import './everyScreen';
import './launching';

// What does not depend on the platform runs on one: these here, the rest on iOS.
import './androidLinks';
import './cover';
import './editor';
import './music';
import './paywall';
import './pictures';
import './sharing';
import './classes';
import './signIn';
import './settings';
import './home';
import './drafts';
import './picker';
import './log';
import './logClass';
import './export';
import './sharedFlow';
