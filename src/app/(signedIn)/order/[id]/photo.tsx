import { OrderLoader } from '@/components/order/OrderLoader';
import { CameraScreen } from '@/components/proof/CameraScreen';

export default function PhotoRoute() {
  return <OrderLoader renderScreen={(order) => <CameraScreen order={order} />} />;
}
