import OwnProfile from "../components/profile/OwnProfile";

export default function ProfileScreen() {
  return <OwnProfile />;
}
