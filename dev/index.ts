import { registerApp } from '@/app/registerApp';
import { createDevelopmentServices } from './services';

registerApp(createDevelopmentServices());
