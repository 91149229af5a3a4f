import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";

import { IconButton } from "./button";
import { TextField } from "./text-field";

interface SearchFieldProps {
  label: string;
  clearLabel: string;
  value: string;
  onChangeText: (value: string) => void;
  testID?: string;
}

export function SearchField({ clearLabel, ...props }: SearchFieldProps) {
  return (
    <TextField
      {...props}
      role="searchbox"
      isLabelHidden
      placeholder={props.label}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== "" && (
          <IconButton icon={X} label={clearLabel} onPress={() => props.onChangeText("")} />
        )
      }
    />
  );
}
