import { registerRootComponent } from 'expo';
import { Root } from '@/root';
import { createServices } from '@/services';

const services = createServices();

registerRootComponent(() => <Root services={services} />);
