import './everyScreen';
import './launching';

// What does not depend on the platform runs on one: these here, the rest on Android.
import './catalog';
import './catalogFilters';
import './list';
import './note';
import './pose';
import './plans';
import './push';
import './notSaved';
import './flows';
import './practice';
import './practiceTiming';
import './sharingLinks';
import './sharingReplies';
import './screenReader';
