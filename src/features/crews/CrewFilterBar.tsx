import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { OptionSheet, type Option } from "@/components/OptionSheet";
import { SearchInput } from "@/components/SearchInput";
import { useRegionOptions } from "@/hooks/useRegionOptions";

import { useCrewStyleOptions } from "./crewStyles";
import type { CrewFilters } from "./queries";

interface CrewFilterBarProps {
  filters: CrewFilters;
  onChange: (filters: CrewFilters) => void;
}

export function CrewFilterBar({ filters, onChange }: CrewFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const regionOptions = useRegionOptions();
  const styleOptions = useCrewStyleOptions();
  return (
    <>
      <SearchInput
        placeholder={t("crews.searchPlaceholder")}
        value={filters.q}
        onChangeText={(q) => onChange({ ...filters, q })}
      />
      <ChipRow>
        <FilterChip
          label={t("common.region")}
          options={regionOptions}
          value={filters.region}
          onChange={(region) => onChange({ ...filters, region })}
        />
        <FilterChip
          label={t("crews.styleFilter")}
          options={styleOptions}
          value={filters.style}
          onChange={(style) => onChange({ ...filters, style })}
        />
      </ChipRow>
    </>
  );
}

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        dropdown
        label={options.find((option) => option.value === value)?.label ?? label}
        selected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[{ value: null, label: t("common.all") }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
