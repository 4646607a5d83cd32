import type { ReactElement } from "react";

import { useAccountId } from "@/api/ApiContext";
import { ModelSearchButton } from "@/features/catalog/ModelSearchButton";
import { SavedPostsSection } from "@/features/community/SavedPostsSection";
import { NextCrewRide } from "@/features/crews/schedules/NextCrewRide";
import { RideStartCard } from "@/features/garage/RideStartCard";
import { GuestLinks } from "@/features/home/GuestLinks";
import { HomeScreen } from "@/features/home/HomeScreen";
import { InlineReminder } from "@/features/maintenance/reminders/InlineReminder";
import { MyButton } from "@/features/profile/MyButton";
import { StartRideButton } from "@/features/recording/StartRideButton";
import { RecentRides } from "@/features/rides/RecentRides";
import { RemoteRideNotice } from "@/features/rides/RemoteRideNotice";
import { useStartConfirmation } from "@/features/rides/useStartConfirmation";
import { MonthCard } from "@/features/statistics/MonthCard";

export function HomeRoute(): ReactElement {
  const isSignedIn = useAccountId() !== null;
  const confirmStart = useStartConfirmation();

  return (
    <HomeScreen
      actions={
        <>
          <ModelSearchButton />
          <MyButton />
        </>
      }
    >
      <RemoteRideNotice />
      <RideStartCard
        renderReminder={(vehicle) => <InlineReminder vehicle={vehicle} />}
        renderStartButton={(vehicle) => (
          <StartRideButton vehicle={vehicle} confirmStart={confirmStart} />
        )}
      />
      {!isSignedIn && <GuestLinks />}
      {isSignedIn && <MonthCard />}
      {isSignedIn && <NextCrewRide />}
      {isSignedIn && <RecentRides />}
      {isSignedIn && <SavedPostsSection />}
    </HomeScreen>
  );
}
