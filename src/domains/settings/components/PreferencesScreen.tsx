import { useState, type ReactNode } from "react";

import { ScrollingColumn } from "@/components/layout/ScrollingColumn";
import { TitleBar } from "@/components/layout/TitleBar";
import { Segments } from "@/components/ui/Segments";
import { Touchable } from "@/components/ui/Touchable";
import { CHOICE_SEGMENTS } from "@/domains/releases/components/ChoicePicker";
import { BackArrow } from "@/navigation/BackArrow";
import { Page } from "@/navigation/Page";
import { SaveNotice } from "@/navigation/SaveNotice";
import { APP_VERSION } from "@/services/appVersion";
import { changeSettings } from "@/store/settingsActions";
import { useNotebook } from "@/store/state";

import { DeleteAllQuestion } from "./DeleteAllQuestion";
import { PreferenceGroup } from "./PreferenceGroup";
import { PreferenceLine } from "./PreferenceLine";

const DELIMITERS = [
  { value: "comma", name: "Comma" },
  { value: "semicolon", name: "Semicolon" },
] as const;

const PRIVACY =
  "No account, no network use and no data collected. The notebook stays on this device and is in " +
  "no cloud backup, so an export is the only copy.";

export function PreferencesScreen(): ReactNode {
  const { defaultStatus, csvDelimiter } = useNotebook((state) => state.settings);
  const isLocked = useNotebook((state) => state.lock !== null);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Page titleBar={<TitleBar title="Settings" leading={<BackArrow />} />}>
      <ScrollingColumn>
        <SaveNotice />
        <PreferenceGroup title="Preferences">
          <PreferenceLine icon="flag-outline" title="Default status" detail="For new releases">
            <Segments
              label="Default status"
              segments={CHOICE_SEGMENTS.status}
              value={defaultStatus}
              onPick={(value) => changeSettings({ defaultStatus: value })}
              testIDPrefix="pick-defaultStatus"
            />
          </PreferenceLine>
          <PreferenceLine icon="grid-outline" title="CSV delimiter" detail="Between exported cells">
            <Segments
              label="CSV delimiter"
              segments={DELIMITERS}
              value={csvDelimiter}
              onPick={(value) => changeSettings({ csvDelimiter: value })}
              testIDPrefix="pick-csvDelimiter"
            />
          </PreferenceLine>
        </PreferenceGroup>
        <PreferenceGroup title="About">
          <PreferenceLine icon="lock-closed-outline" title="Privacy" detail={PRIVACY} />
          <PreferenceLine
            icon="information-circle-outline"
            title="Manual Release Checklist"
            detail={`Version ${APP_VERSION}`}
          />
        </PreferenceGroup>
        {!isLocked && (
          <PreferenceGroup title="Data">
            <Touchable
              label="Delete all releases"
              onPress={() => setIsAsking(true)}
              testID="delete-all"
            >
              <PreferenceLine isDestructive icon="trash-outline" title="Delete all releases" />
            </Touchable>
          </PreferenceGroup>
        )}
      </ScrollingColumn>
      {isAsking && <DeleteAllQuestion onClose={() => setIsAsking(false)} />}
    </Page>
  );
}
