import { OrderLoader } from '@/components/order/OrderLoader';
import { SignatureScreen } from '@/components/proof/SignatureScreen';

export default function SignatureRoute() {
  return <OrderLoader renderScreen={(order) => <SignatureScreen order={order} />} />;
}
