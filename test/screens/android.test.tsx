import './everyScreen';
import './launching';

// What does not depend on the platform runs on one: these here, the rest on iOS.
import './cover';
import './editor';
import './music';
import './sharing';
import './settings';
import './home';
