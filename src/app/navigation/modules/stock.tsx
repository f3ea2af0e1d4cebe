import { ScannerScreen } from '../../../screens/scanner/ScannerScreen';
import { StockItemFormScreen } from '../../../screens/stock/StockItemFormScreen';
import { StockItemScreen } from '../../../screens/stock/StockItemScreen';
import { StockListScreen } from '../../../screens/stock/StockListScreen';
import { FORM_OPTIONS, Stack, Tab, type ModuleScreens } from '../navigators';

export const stockScreens: ModuleScreens = {
  tab: <Tab.Screen name="Stock" component={StockListScreen} />,
  member: (
    <>
      <Stack.Screen name="StockItem" component={StockItemScreen} />
      <Stack.Screen name="StockItemForm" component={StockItemFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="Scanner" component={ScannerScreen} options={FORM_OPTIONS} />
    </>
  ),
};
