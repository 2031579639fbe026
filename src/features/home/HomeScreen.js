import {useCallback, useState} from 'react';
import ScreenFrame from '../../components/ScreenFrame.js';
import {useAppStore} from '../../store/StoreContext.js';
import FieldSheet from './FieldSheet.js';
import HomeHeader from './HomeHeader.js';
import LevelList from './LevelList.js';
import {useLessonOpener} from './useLessonOpener.js';

const HomeScreen = () => {
  const fieldId = useAppStore(state => state.settings.currentFieldId);
  const [isFieldSheetOpen, setIsFieldSheetOpen] = useState(false);
  const {openLesson, lessonMenu} = useLessonOpener();
  const openFieldSheet = useCallback(() => setIsFieldSheetOpen(true), []);

  return (
    <ScreenFrame
      header={<HomeHeader fieldId={fieldId} onFieldPress={openFieldSheet} />}>
      <LevelList
        key={fieldId}
        fieldId={fieldId}
        onLessonPress={openLesson}
        onFieldPress={openFieldSheet}
      />
      {isFieldSheetOpen && (
        <FieldSheet onClose={() => setIsFieldSheetOpen(false)} />
      )}
      {lessonMenu}
    </ScreenFrame>
  );
};

export default HomeScreen;
