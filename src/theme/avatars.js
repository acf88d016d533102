import Bird from "lucide-react-native/icons/bird";
import Cat from "lucide-react-native/icons/cat";
import CloudMoon from "lucide-react-native/icons/cloud-moon";
import Clover from "lucide-react-native/icons/clover";
import Dog from "lucide-react-native/icons/dog";
import Feather from "lucide-react-native/icons/feather";
import Fish from "lucide-react-native/icons/fish";
import Leaf from "lucide-react-native/icons/leaf";
import Panda from "lucide-react-native/icons/panda";
import Rabbit from "lucide-react-native/icons/rabbit";
import Snail from "lucide-react-native/icons/snail";
import Squirrel from "lucide-react-native/icons/squirrel";
import Turtle from "lucide-react-native/icons/turtle";

// The two lengths are coprime, so one hash reaches every combination.
const ICONS = [Rabbit, Squirrel, Cat, Bird, Clover, CloudMoon, Turtle, Fish, Snail, Leaf, Panda, Dog, Feather];
const GRADIENTS = [
  ["#f08fa8", "#b9a0f5"],
  ["#f5a97f", "#d9b45b"],
  ["#82bdf5", "#6fd0c0"],
  ["#b9a0f5", "#82bdf5"],
  ["#9ccf7f", "#6fd0c0"],
  ["#f5a97f", "#f08fa8"],
  ["#e59be0", "#f9c9dc"],
];

/** Derives the icon and gradient of a user without a photo from `userId`. */
export function getDefaultAvatar(userId) {
  const hash = [...userId].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 0);
  return { icon: ICONS[hash % ICONS.length], gradient: GRADIENTS[hash % GRADIENTS.length] };
}
