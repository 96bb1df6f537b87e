import { RouteScreen } from '@/components/route/RouteScreen';

export default RouteScreen;
