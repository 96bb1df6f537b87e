import { OrderLoader } from '@/components/order/OrderLoader';
import { OrderScreen } from '@/components/order/OrderScreen';

export default function OrderRoute() {
  return <OrderLoader renderScreen={(order) => <OrderScreen order={order} />} />;
}
