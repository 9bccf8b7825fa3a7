import 'react-native-gesture-handler/jestSetup';
import './native/core';
import './native/guiding';
import './native/listening';
import './native/sensing';
import './native/sharing';
import './native/watching';
