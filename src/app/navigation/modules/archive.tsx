import { ArchiveScreen } from '../../../screens/archive/ArchiveScreen';
import { DocumentScreen } from '../../../screens/archive/DocumentScreen';
import { EditDocumentScreen } from '../../../screens/archive/EditDocumentScreen';
import { EditUploadScreen } from '../../../screens/archive/EditUploadScreen';
import { NewDocumentScreen } from '../../../screens/archive/NewDocumentScreen';
import { FORM_OPTIONS, Stack, type ModuleScreens } from '../navigators';

export const archiveScreens: ModuleScreens = {
  member: (
    <>
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="NewDocument" component={NewDocumentScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="EditDocument" component={EditDocumentScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="EditUpload" component={EditUploadScreen} options={FORM_OPTIONS} />
    </>
  ),
};
