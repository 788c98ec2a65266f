import CatalogScreen from '@/screens/CatalogScreen';

export default CatalogScreen;
