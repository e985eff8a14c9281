import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { PickerButton } from '@/components/form/PickerButton';
import { QueryState } from '@/components/QueryState';
import { SearchBar } from '@/components/SearchBar';
import { SettingsGroup, SettingsRow } from '@/components/SettingsList';
import { Sheet } from '@/components/Sheet';
import { CardListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useProjectsQuery } from '@/features/project-list/hooks/useProjectsQuery';

import type { CameraValues } from '../cameraSchema';

const MAX_RESULT_COUNT = 6;

type ProjectOption = { id: string; name: string };

function ProjectSearch({ onSelect }: { onSelect: (project: ProjectOption) => void }) {
  const { t } = useTranslation('cameras');
  const query = useProjectsQuery();
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();

  return (
    <View className="gap-3">
      <SearchBar
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('editor.searchProjects')}
      />
      <QueryState query={query} skeleton={<CardListSkeleton count={2} />}>
        {(projects) => {
          const matches = projects.filter(({ name }) => name.toLowerCase().includes(searchTerm));
          if (matches.length === 0) return <Text color="muted">{t('editor.noProjectMatch')}</Text>;
          return (
            <SettingsGroup>
              {matches.slice(0, MAX_RESULT_COUNT).map((project) => (
                <SettingsRow
                  key={project.id}
                  icon="construct-outline"
                  label={project.name}
                  description={[project.district, project.year].filter(Boolean).join(' · ')}
                  onPress={() => onSelect(project)}
                />
              ))}
            </SettingsGroup>
          );
        }}
      </QueryState>
    </View>
  );
}

type ProjectFieldProps = {
  control: Control<CameraValues, unknown, unknown>;
  initialName: string;
};

/** A search, since a department has too many projects for a drop-down list. */
export function ProjectField({ control, initialName }: ProjectFieldProps) {
  const { t } = useTranslation('cameras');
  const { field, fieldState } = useController({ control, name: 'project_id' });
  const [projectName, setProjectName] = useState(initialName);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectProject({ id, name }: ProjectOption) {
    field.onChange(id);
    setProjectName(name);
    setIsSheetVisible(false);
  }

  return (
    <Field label={t('editor.project')} error={fieldState.error?.message}>
      <PickerButton
        label={t('editor.project')}
        valueText={projectName}
        placeholder={t('editor.chooseProject')}
        icon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('editor.chooseProject')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ProjectSearch onSelect={selectProject} />
      </Sheet>
    </Field>
  );
}
